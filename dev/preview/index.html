<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Keyloft preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/styles.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
      }
      body {
        background: #3a383e;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
      /* On a phone, a covered screen keeps its layout, and so its lists keep their scroll offset. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      textarea {
        field-sizing: content;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script src="/dev/preview/entry.bundle?platform=web&dev=false&minify=false"></script>
  </body>
</html>
