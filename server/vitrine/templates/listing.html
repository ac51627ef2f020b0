{% extends "page.html" %}
{% block title %}{{ game.title }} · {{ price }} · Vitrine{% endblock %}
{% block head %}
<meta property="og:site_name" content="Vitrine" />
<meta property="og:title" content="{{ game.title }} · {{ price }}" />
<meta property="og:description" content="{{ game.console }} · {{ listing.region }} · {{ condition }}" />
<meta property="og:image" content="{{ photo_url }}" />
<meta property="og:url" content="{{ share_url }}" />
{% endblock %}
{% block content %}
<img src="{{ listing.photo_urls[0] }}" alt="{{ game.title }}" />
<h1>{{ game.title }}</h1>
<p class="secondary">{{ game.console }} · {{ listing.region }} · {{ condition }}</p>
<p>
  <strong style="font-size: 24px">{{ price }}</strong>
  <span class="secondary">
    {% if listing.shipping_cost %}+ {{ shipping_cost }} {{ "de livraison" if language == "fr" else "shipping" }}
    {% else %}{{ "Livraison offerte" if language == "fr" else "Free shipping" }}{% endif %}
  </span>
</p>
{% if status_notice %}<p class="error">{{ status_notice }}</p>{% endif %}
{% if listing.description %}<p style="white-space: pre-line">{{ listing.description }}</p>{% endif %}
<a class="button" href="{{ app_scheme }}://listings/{{ listing.id }}">{{ "Ouvrir dans Vitrine" if language == "fr" else "Open in Vitrine" }}</a>
<p class="secondary">
  {% if language == "fr" %}Vitrine est l’application gratuite des collectionneurs de jeux vidéo. Installez-la pour acheter ce jeu ou écrire au vendeur.
  {% else %}Vitrine is the free app for video game collectors. Install it to buy this game or write to the seller.{% endif %}
</p>
{% endblock %}
