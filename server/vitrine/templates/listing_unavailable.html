{% extends "message.html" %}
{% set icon = "search" %}
{% block heading %}{% if language == "fr" %}Cette annonce n’est plus disponible{% else %}This listing is no longer available{% endif %}{% endblock %}
{% block message %}
{% if language == "fr" %}D’autres jeux vous attendent sur le Marché de Vitrine.
{% else %}More games are waiting on the Vitrine Market.{% endif %}
{% endblock %}
