{% extends "base.html" %}
{% from "public_on_call.html" import render_card %}
{% block title %}{{ board_name }} · Who is on call{% endblock %}
{% block style %}{% include "public_board.css.jinja" %}{% endblock %}
{% block content %}
<header>
<h1>{{ board_name }}</h1>
<p class="caption">On call now{% if cards %} · {{ date_label }} · {{ cards[0].time_zone_label }}{% endif %}</p>
</header>
<div class="groups">
{% if unavailable_count %}
<section class="card">
<h2><em>{{ unavailable_count }} {{ "schedule" if unavailable_count == 1 else "schedules" }} unavailable</em></h2>
<p class="muted">A group has replaced its link or no longer shares one. Call the office for a group that is not listed here.</p>
</section>
{% elif not cards %}
<section class="card"><p>No group has been added to this board yet.</p></section>
{% endif %}
{% for card in cards %}
<section class="card">
<h2>{{ card.group_name }}{% if card.site %} <span>{{ card.site }}</span>{% endif %}</h2>
{% if card.time_zone_label != cards[0].time_zone_label %}
<p class="caption">{{ card.time_zone_label }}</p>
{% endif %}
{{ render_card(card) }}
</section>
{% endfor %}
</div>
<footer class="caption">{% if cards %}Updated at {{ render_time }}. {% endif %}This page refreshes by itself.</footer>
{% endblock %}
