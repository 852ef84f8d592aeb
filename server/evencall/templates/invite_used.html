{% extends "base.html" %}
{% block title %}This invite has already been used · Evencall{% endblock %}
{% block content %}
<div class="message">
{% include "logo.html" %}
<h1>This invite has already been used</h1>
<p class="muted">If you accepted it, you will find the group in the app.</p>
<a class="button" href="{{ app_link }}">Open Evencall</a>
</div>
{% endblock %}
