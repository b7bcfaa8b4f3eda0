<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/brand/96.png" />
    <link rel="apple-touch-icon" href="/brand/192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f4f5f7;
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid #1565c0;
        outline-offset: -2px;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #121212;
        }
        :where(:focus-visible) {
          outline-color: #90caf9;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
