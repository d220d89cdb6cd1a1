<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sorrel preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('/icons.ttf');
      }
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #121212;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        background: white !important;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
