module.exports = require('../../web/metro')(__dirname);
