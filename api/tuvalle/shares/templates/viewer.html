<!doctype html>
<html lang="{{ language }}">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="color-scheme" content="light dark" />
        <meta name="description" content="{{ messages.description }}" />
        <title>{{ messages.title }} · Tuvalle</title>
        <style>
            .plain {
                padding: 30vh 20px 0;
                font: 18px/1.4 sans-serif;
                text-align: center;
            }
        </style>
        {% if has_script %}
        <link rel="icon" href="/viewer/icon.svg" />
        <link rel="stylesheet" href="/viewer/page.css" />
        <script type="module" src="/viewer/main.js"></script>
        <noscript><meta http-equiv="refresh" content="30" /></noscript>
        {% elif view.state == "active" %}
        <meta http-equiv="refresh" content="30" />
        {% endif %}
    </head>
    <body data-share="{{ view_json }}">
        {% if view.state != "active" %}
        <main class="plain"><h1>{{ messages.ended }}</h1></main>
        {% else %}
        <main class="plain" data-server-time="{{ server_time_ms }}">
            {% if recorded_at %}
            <h1>{{ messages.title }}</h1>
            <p>{{ "%.5f, %.5f" % (view.last_lat, view.last_lon) }}</p>
            <p>{{ recorded_at }}</p>
            {% else %}
            <h1>{{ messages.waiting }}</h1>
            {% endif %}
        </main>
        {% endif %}
    </body>
</html>
