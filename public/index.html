<!doctype html>
<html lang="ko">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <title>%WEB_TITLE%</title>
        <meta name="theme-color" content="#353639" media="(prefers-color-scheme: dark)" />
        <meta name="theme-color" content="#FAF8F5" />
        <meta name="apple-mobile-web-app-title" content="학원 스태프" />
        <link rel="manifest" href="/app/manifest.json" />
        <link rel="apple-touch-icon" href="/app/icon-192.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
                word-break: keep-all;
            }
            #root div,
            [role='dialog'] div {
                overflow-wrap: anywhere;
            }
            #root {
                display: flex;
            }
            /* Flex lays out every card again when one changes, so long stacks are blocks, with the same gap. */
            [data-stack][data-stack],
            [data-list] > div {
                display: block;
            }
            [data-stack][data-stack] > * + * {
                width: 100%;
                margin-top: 12px;
            }
            [data-stack][data-stack='small'] > * + * {
                margin-top: 8px;
            }
            /* A check changes only colours, so the browser draws it without script or layout. */
            [data-box] {
                appearance: none;
                position: relative;
                cursor: inherit;
            }
            [data-box]::after {
                content: '';
                position: absolute;
                inset: 2% 30% 20%;
                border: solid;
                border-width: 0 2px 2px 0;
                rotate: 45deg;
            }
            [data-box]:checked {
                border-color: transparent;
            }
            [data-box]:not(:checked) {
                background-color: transparent;
            }
            [data-box]:not(:checked)::after {
                visibility: hidden;
            }
            [data-pressable='true']:active {
                opacity: 0.6;
            }
            /* The gesture library turns off touch scrolling on a reorderable list. Only its handles need that. */
            [data-reorderable] div {
                touch-action: pan-y !important;
            }
            [data-reorderable] [data-handle] {
                touch-action: none;
            }
        </style>
    </head>
    <body>
        <noscript>JavaScript를 켜 주세요. This app needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
