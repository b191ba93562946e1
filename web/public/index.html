<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Waveform Viewer</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #0d1117;
        -webkit-user-select: none;
        user-select: none;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #80808080 transparent;
      }
      #starting {
        margin: auto;
        padding: 24px;
        max-width: 420px;
        color: #98a2b0;
        font: 15px/1.4 sans-serif;
        text-align: center;
      }
      #starting path {
        fill: none;
        stroke: #4fd69c;
        stroke-width: 2;
        animation: tick 0.8s linear infinite;
      }
      @keyframes tick {
        to {
          transform: translateX(-32px);
        }
      }
    </style>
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
