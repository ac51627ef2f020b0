{% extends "page.html" %}
{% block content %}
{% if language == "fr" %}
<h1>Cette annonce n’est plus disponible</h1>
<p class="secondary">D’autres jeux vous attendent sur le marché de Vitrine.</p>
{% else %}
<h1>This listing is no longer available</h1>
<p class="secondary">More games are waiting in Vitrine’s marketplace.</p>
{% endif %}
<a class="button" href="{{ app_scheme }}://">{{ "Ouvrir Vitrine" if language == "fr" else "Open Vitrine" }}</a>
{% endblock %}
