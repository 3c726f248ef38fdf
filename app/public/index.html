<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0B1230" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its size. With none, its list would draw every row and lose its place. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        content-visibility: hidden;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1230;
        }
      }
    </style>
  </head>
  <body>
    <noscript>
      <p>Turn on JavaScript to use this app.</p>
      <p lang="hi">इस ऐप को चलाने के लिए JavaScript चालू करें।</p>
    </noscript>
    <div id="root"></div>
  </body>
</html>
