{% extends "base.html" %}
{% block title %}{{ title }} · Evencall{% endblock %}
{% block content %}
<div class="message">
{% include "logo.html" %}
<h1>{{ title }}</h1>
<p class="muted">{{ message }}</p>
</div>
{% endblock %}
