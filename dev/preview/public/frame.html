<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Redoleaf preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/preview/fonts.css" />
    <link rel="stylesheet" href="/static/preview/frame.css" />
  </head>
  <body>
    <iframe title="Redoleaf" src="/app"></iframe>
    <button id="controls-toggle" popovertarget="controls">Controls</button>
    <aside id="controls" aria-label="Preview controls" popover></aside>
  </body>
</html>
