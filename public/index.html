<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta
      name="description"
      content="Ski resorts ranked by what matters to you: snow, weather, price, lodging and distance."
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F3F6FA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0B1522" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background-color: #f3f6fa;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #0b1522;
        }
      }
      /* The app's own scroll views scroll; the document does not. */
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to see where to ski.</noscript>
    <div id="root"></div>
  </body>
</html>
