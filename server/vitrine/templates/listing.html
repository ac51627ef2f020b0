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
<div class="photos" role="group" aria-label="Photos" tabindex="0">
  {% for url in listing.photo_urls %}<img src="{{ url }}" alt="{{ game.title }}, photo {{ loop.index }}" />{% endfor %}
</div>
<div>
  <h1>{{ game.title }}</h1>
  <p class="secondary">{{ game.console }} · {{ listing.region }} · {{ condition }}</p>
</div>
<p>
  <strong class="price">{{ price }}</strong>
  <span class="secondary">
    {% if listing.shipping_cost %}+ {{ shipping_cost }} {{ "de livraison" if language == "fr" else "shipping" }}
    {% else %}{{ "Livraison offerte" if language == "fr" else "Free shipping" }}{% endif %}
  </span>
</p>
{% if status_notice %}<p class="notice">{{ status_notice }}</p>{% endif %}
{% if listing.description %}<p class="description">{{ listing.description }}</p>{% endif %}
<a class="button" href="{{ app_scheme }}://listings/{{ listing.id }}">{{ "Ouvrir dans Vitrine" if language == "fr" else "Open in Vitrine" }}</a>
{% endblock %}
{% block footer %}
{% if language == "fr" %}Vitrine est l’application gratuite des collectionneurs de jeux vidéo. Installez-la pour acheter ce jeu ou écrire au vendeur.
{% else %}Vitrine is the free app for video game collectors. Install it to buy this game or message the seller.{% endif %}
{% endblock %}
