<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta property="og:site_name" content="Pinfolio" />
    <meta property="og:title" content="{{ title }}" />
    <meta property="og:description" content="{{ message }}" />
    <title>{{ title }} · Pinfolio</title>
    <style>
      {% include "app_links/landing_page.css" %}
    </style>
  </head>
  <body>
    <main>
      {% include "app_links/map_illustration.svg" %}
      <section>
        <p class="brand">Pinfolio</p>
        <h1>{{ title }}</h1>
        <p>{{ message }}</p>
        <a href="{{ app_url }}">Open in Pinfolio</a>
        <small>Nothing happens? Open this link on a phone that has Pinfolio installed.</small>
      </section>
    </main>
  </body>
</html>
