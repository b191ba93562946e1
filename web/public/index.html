<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Waveform Viewer</title>
    <link rel="icon" href="icon.svg" />
    <link rel="apple-touch-icon" href="icon.png" />
    <link rel="manifest" href="manifest.webmanifest" />
  </head>
  <body>
    <main id="root">
      <p id="starting" role="status">
        <svg width="96" height="24" aria-hidden="true">
          <path d="M0 22h16V2h16v20h16V2h16v20h16V2h16v20h16V2h16v20" />
        </svg>
      </p>
    </main>
  </body>
</html>
