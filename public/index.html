<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F8FAFC" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style id="expo-reset">
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      html {
        background: #f8fafc;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0f172a;
        }
      }
      #root {
        display: flex;
        flex: 1;
        height: 100%;
      }
    </style>
    <script src="/warmUp.js" async></script>
    <script src="/register.js" async></script>
  </head>
  <body>
    <noscript>Tuckbird needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
