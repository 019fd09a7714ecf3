<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="apple-mobile-web-app-status-bar-style" content="black" />
        <title>%WEB_TITLE%</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icon-192.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
                background: #000;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            #launch {
                position: relative;
                margin: auto;
                color: #b5ae9a;
                font: 16px/1.4 sans-serif;
                text-align: center;
            }
            #launch img {
                display: block;
            }
            #launch p {
                position: absolute;
                inset: 100% -50px auto;
                visibility: hidden;
                animation: appear 0s 10s forwards;
            }
            #launch a {
                display: block;
                padding: 12px;
                color: #e5c048;
            }
            @keyframes appear {
                to {
                    visibility: visible;
                }
            }
        </style>
    </head>
    <body>
        <div id="root">
            <!-- On show until the bundle runs and draws the app in its place. -->
            <div id="launch">
                <img src="/mark-512.png" width="200" height="200" alt="Opening Debt Ladder" />
                <p>
                    Debt Ladder hasn’t started yet. It needs JavaScript, and a connection the first
                    time.
                    <a href="/">Try again</a>
                </p>
            </div>
        </div>
    </body>
</html>
