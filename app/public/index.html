<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="manifest.json" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <style>
      /* The green stands in for the splash screen while the app loads. */
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #062e27;
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <noscript>Mosque Broadcast needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
