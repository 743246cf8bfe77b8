<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>종목표정</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Breaks Korean lines between words, as iOS does. */
      html:lang(ko) {
        word-break: keep-all;
      }
      /* An inactive tab stays mounted behind the active one. */
      [inert] {
        visibility: hidden;
      }
      /* A covered screen keeps its layout, as on a phone. FlashList would otherwise measure
         every row as 0 high and mount them all. */
      #root [style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      button {
        text-align: left;
      }
      input {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
