{% extends "base.html" %}
{% from "public_on_call.html" import open_label, render_card %}
{% block title %}{{ card.group_name }}{% if card.site %} · {{ card.site }}{% endif %} · Who is on call{% endblock %}
{% block style %}{% include "public_schedule.css.jinja" %}{% endblock %}
{% block content %}
<header>
<h1>{{ card.group_name }}</h1>
{% if card.site %}
<p class="site">{{ card.site }}</p>
{% endif %}
<p class="caption">{{ date_label }} · {{ card.time_zone_label }}</p>
</header>
<section class="card now">
{% if card.running %}
<h2>On call now</h2>
{% endif %}
{{ render_card(card) }}
</section>
{% if position_count %}
<section>
<h2 class="caption">Today and the next {{ days | length - 1 }} days</h2>
<ol class="card">
{% for day_label, lines in days %}
{# The optional end tags of dt, dd and p are omitted, which keeps the page small. #}
{% if position_count > 1 %}
<li><h3>{{ day_label }}</h3><dl>{% for position_name, name, note in lines %}{% if position_name %}<dt>{{ position_name }}{% endif %}<dd>{{ name or open_label }}{% if note %}<small>{{ note }}</small>{% endif %}{% endfor %}</dl></li>
{% else %}
<li><h3>{{ day_label }}</h3><div>{% for _, name, note in lines %}<p>{{ name or open_label }}{% if note %}<small>{{ note }}</small>{% endif %}{% endfor %}</div></li>
{% endif %}
{% endfor %}
</ol>
</section>
{% endif %}
<footer class="caption">Updated at {{ render_time }}. This page refreshes by itself.</footer>
{% endblock %}
