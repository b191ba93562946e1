<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Waveform Viewer</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <main id="root"><p id="starting" role="status">Bundling the app. The first load takes about a minute.</p></main>
  </body>
</html>
