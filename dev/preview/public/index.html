<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* As on a phone: scroll bars take no space, and a field draws its own focus border. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* As on a phone: focusing a field also scrolls the error under it into view. */
      div {
        scroll-padding-bottom: 72px;
      }
      /* As on a phone: a multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* The system's notification banners, which standIns/notifier.ts fills. */
      #notifications {
        position: fixed;
        inset: 8px 8px auto;
        display: grid;
        gap: 6px;
        color: #fff;
        font:
          14px/19px Inter_400Regular,
          sans-serif;
      }
      #notifications div {
        display: flex;
        border-radius: 20px;
        background: #2c2f36;
        box-shadow: 0 6px 20px rgb(0 0 0 / 30%);
      }
      #notifications button {
        all: unset;
        padding: 12px 16px;
        cursor: pointer;
      }
      #notifications button:first-child {
        flex: 1;
        overflow-wrap: anywhere;
      }
      #notifications strong {
        display: block;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="notifications" role="log" aria-label="System banners"></div>
  </body>
</html>
