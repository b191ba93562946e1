// BASE_URL is the folder that the site is served from, such as /viewer.
module.exports = { name: 'Waveform Viewer', platforms: ['web'], experiments: { baseUrl: process.env.BASE_URL ?? '' } };
