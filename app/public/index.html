<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="referrer" content="no-referrer" />
        <title>%WEB_TITLE%</title>
    </head>
    <body>
        <noscript>Privacy Focused Email needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
