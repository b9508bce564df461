<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Jackstand preview</title>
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
      * {
        scrollbar-width: none;
      }
      /* Fields draw their own focus border. */
      input,
      textarea {
        outline: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role="switch"]) {
        background-color: white !important;
      }
      /* Set by preview/font-scale.ts. */
      [data-scaled] {
        font-size: var(--font-size) !important;
        line-height: var(--line-height) !important;
      }
    </style>
    <script>
      // A browser scrolls even an overflow: hidden view to reveal a focused input. A phone does not.
      function resetClippedScroll({ target }) {
        if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden") {
          target.scrollTop = 0;
        }
      }
      addEventListener("scroll", resetClippedScroll, { capture: true });
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
