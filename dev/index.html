<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bonparat</title>
    <link rel="icon" href="/assets/src/assets/icon.svg" />
    <style>
      @font-face {
        font-family: Inter-Regular;
        src: url(/assets/src/assets/fonts/Inter-Regular.ttf);
      }
      @font-face {
        font-family: Inter-Medium;
        src: url(/assets/src/assets/fonts/Inter-Medium.ttf);
      }
      @font-face {
        font-family: Inter-SemiBold;
        src: url(/assets/src/assets/fonts/Inter-SemiBold.ttf);
      }
      @font-face {
        font-family: Inter-Bold;
        src: url(/assets/src/assets/fonts/Inter-Bold.ttf);
      }
      @font-face {
        font-family: MaterialIcons-Regular;
        src: url(/assets/node_modules/@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf);
      }
      html {
        height: 100%;
        background: #cfd4da;
      }
      /* The transform keeps fixed-position modals inside the phone's width. */
      body {
        height: 100%;
        margin: 0 auto;
        overflow: hidden;
        transform: translate(0);
      }
      @media (min-width: 900px) {
        body {
          max-width: 412px;
        }
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      /* A phone keeps a covered screen's layout. Without one, a list mounts all its rows. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      #loading {
        margin: auto;
        padding: 24px;
        font: 15px Inter-Regular, sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="loading">
        Bundling Bonparat. The first start takes a minute or two.
      </p>
    </div>
    <script src="/dev/index.bundle?platform=web&dev=true" async></script>
  </body>
</html>
