{% extends "page.html" %}
{% block title %}Paiement de test{% endblock %}
{% block content %}
<p class="secondary">Paiement de test : aucune somme n’est débitée.</p>
<form method="post" onsubmit="this.is_popup.value = window.opener !== null">
  <input type="hidden" name="is_popup" value="false" />
  {% if payment %}
  <h1>{{ amount }}</h1>
  <p>{{ payment.description }}</p>
  <button class="button" name="choice" value="pay" style="margin-top: 12px">Payer</button>
  <button class="button" name="choice" value="refuse" style="background: var(--field)">Simuler un refus de carte</button>
  {% else %}
  <h1>Ce paiement n’est plus ouvert</h1>
  {% endif %}
  <button class="button" name="choice" value="abandon" style="background: none">Abandonner</button>
</form>
{% endblock %}
