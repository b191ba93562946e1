const { text } = require('node:stream/consumers');

/** Stands in for the collector, inside the development server: it prints each batch and keeps nothing. */
module.exports = (bundler) => async (request, response, next) => {
  if (request.url !== '/STAND_IN-usage') return bundler(request, response, next);
  console.log('Usage counts:', await text(request).catch(() => '(withdrawn)'));
  response.writeHead(204).end();
};
