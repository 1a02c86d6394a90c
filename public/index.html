<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      /* The splash screens' colours, until the app knows its theme. */
      body {
        background-color: #312e81;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #0b1120;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Oktavo needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
