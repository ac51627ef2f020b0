{% extends "page.html" %}
{% block content %}
{% if language == "fr" %}
<h1>C’est bien votre compte&nbsp;?</h1>
<p class="secondary">Confirmez seulement si vous utilisez le compte «&nbsp;{{ user.display_name }}&nbsp;» avec l’adresse {{ user.email }}.</p>
{% else %}
<h1>Is this your account?</h1>
<p class="secondary">Confirm only if you use the account “{{ user.display_name }}” with the address {{ user.email }}.</p>
{% endif %}
<form method="post" action="?">
  <input type="hidden" name="token" value="{{ token }}" />
  <button class="button">{{ "Confirmer mon adresse" if language == "fr" else "Confirm my address" }}</button>
</form>
{% endblock %}
