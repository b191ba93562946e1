const config = require('../../web/metro')(__dirname);

config.server.enhanceMiddleware = require('./usageEndpoint');

module.exports = config;
