<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#F8F5F1" />
    <meta name="color-scheme" content="only light" />
    <meta
      name="description"
      content="Your family’s health facts, documents and emergency contacts, behind one PIN."
    />
    <title>Kinflare</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f8f5f1;
        color: #1f2230;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid #1f2230;
        outline-offset: 2px;
      }
      :is(input, textarea):focus-visible {
        outline-width: 2px;
        outline-offset: -1px;
      }
      /* A scrolling area reaches the window's edge, where a ring outside it would be cut off. */
      div:not([role]):focus-visible {
        outline-offset: -3px;
      }
      [role="dialog"]:focus-visible {
        outline: none;
      }
      noscript p {
        margin: 32px 20px;
        font:
          16px/22px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript><p>Kinflare needs JavaScript. Turn it on for this site, then reload the page.</p></noscript>
    <div id="root"></div>
  </body>
</html>
