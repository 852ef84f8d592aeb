<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow">
<link rel="icon" href="data:,">
<title>{% block title %}{% endblock %}</title>
{% block head %}{% endblock %}
<style>
:root {
  color-scheme: light dark;
  --background: #fff; --card: #f2f2f7; --border: #e5e5ea; --foreground: #0a0a0a; --muted: #6b6b70;
  --primary: #171717; --tint: #0066d6; --success: #147a3a; --destructive: #d0281e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #1c1c1e; --card: #2c2c2e; --border: #3a3a3c; --foreground: #fff; --muted: #a1a1a6;
    --primary: #0a6fdb; --tint: #4da3ff; --success: #30d158; --destructive: #ff6961;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  background: var(--background); color: var(--foreground); overflow-wrap: anywhere;
  font: 1rem/1.4 Inter, system-ui, -apple-system, "Segoe UI", Roboto, sans-serif;
}
main { max-width: 30rem; margin: 0 auto; padding: 1.5rem 1rem; }
h1 { font-size: 1.625rem; line-height: 1.2; letter-spacing: -0.02em; }
a { color: var(--tint); }
.muted { color: var(--muted); }
.card { background: var(--card); border-radius: 0.75rem; padding: 1rem; }
.button {
  display: flex; align-items: center; justify-content: center; gap: 0.5rem; width: 100%;
  min-height: 3rem; padding: 0.5rem 1rem; border: 0; border-radius: 0.75rem;
  background: var(--primary); color: #fff; font: inherit; font-weight: 600; text-decoration: none;
}
.message { display: grid; gap: 0.75rem; justify-items: center; padding-top: 20vh; text-align: center; }
{% block style %}{% endblock %}
</style>
</head>
<body>
<main>
{% block content %}{% endblock %}
</main>
</body>
</html>
