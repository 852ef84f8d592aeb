"""Reads the public page as a visitor without an account does."""

import re
from html import unescape


def get_public_url(group):
    return group.owner.fetch_json("GET", f"{group.path}/public-link")["url"]


def extract_text(markup):
    return " ".join(unescape(re.sub(r"<[^>]+>", " ", markup)).split())


class PublicPage:
    def __init__(self, group):
        self.response = group.owner.client.get(get_public_url(group))
        assert self.response.status_code == 200
        self.html = self.response.text
        self.on_call_now = self.list_texts("section")[0]
        self.current_names = [
            unescape(name)
            for name in re.findall(
                r'<(?:dd|p class="name")>([^<]+)', self.html.split("</section>")[0]
            )
        ]
        self.days = self.list_texts("li")

    def list_texts(self, tag_name):
        pattern = rf"<{tag_name}\b[^>]*>(.*?)</{tag_name}>"
        return [extract_text(markup) for markup in re.findall(pattern, self.html, re.DOTALL)]
