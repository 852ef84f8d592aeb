{% extends "base.html" %}
{% block title %}Join {{ group_name }} · Evencall{% endblock %}
{% block style %}
.message { padding-top: 10vh; }
.card { width: 100%; margin: 0.75rem 0 0.25rem; text-align: left; }
.store { background: var(--card); color: var(--tint); }
small { display: block; font-size: 0.8125rem; }
{% endblock %}
{% block content %}
<div class="message">
{% include "logo.html" %}
<h1>Join {{ group_name }}</h1>
<p class="muted">{{ inviter_name }} invited you to this call schedule{{ " at " ~ site if site else "" }}.</p>
<p class="card">
<small class="muted">Your role</small>
<strong>{{ role_label }}</strong>
<small class="muted">{{ role_description }}</small>
</p>
<a class="button" href="{{ app_link }}">Open in Evencall</a>
<small class="muted">Nothing opens? Install Evencall on your phone, then open the link in your e-mail on that phone.</small>
{% if settings.app_store_url %}
<a class="button store" href="{{ settings.app_store_url }}">Get it for iPhone</a>
{% endif %}
{% if settings.play_store_url %}
<a class="button store" href="{{ settings.play_store_url }}">Get it for Android</a>
{% endif %}
</div>
{% endblock %}
