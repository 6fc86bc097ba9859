<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no" />
    <title>Redoleaf</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/preview/fonts.css" />
    <link rel="stylesheet" href="/static/preview/app.css" />
  </head>
  <body>
    <div id="root"><p id="launch-status">Building Redoleaf…</p></div>
    <div id="status-bar" aria-hidden="true"></div>
    <div id="home-indicator"></div>
    <script src="/static/canvaskit/canvaskit.js"></script>
    <script src="/static/sqljs/sql-wasm.js"></script>
    <script type="module">
      // Skia reads the CanvasKit global at import, so the bundle runs after it has loaded.
      window.CanvasKit = await CanvasKitInit();
      await Promise.all([...document.fonts].map(font => font.load()));

      const script = Object.assign(document.createElement('script'), {src: '/bundle.js'});
      script.onerror = async () => {
        const {message} = await (await fetch(script.src)).json();
        document.getElementById('launch-status').textContent = message;
        throw new Error(message);
      };
      document.body.append(script);
    </script>
  </body>
</html>
