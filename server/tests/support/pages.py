"""Reading of HTML responses."""

from html.parser import HTMLParser


class Page(HTMLParser):
    def __init__(self, response):
        super().__init__()
        self.elements = []
        self.text = ""
        self.feed(response.text)

    def handle_starttag(self, tag, attrs):
        self.elements.append((tag, dict(attrs)))

    def handle_data(self, data):
        self.text += data

    def list_attribute_values(self, tag, attribute):
        return [
            attributes[attribute]
            for name, attributes in self.elements
            if name == tag and attribute in attributes
        ]

    def get_open_graph_value(self, name):
        return next(
            attributes["content"]
            for _tag, attributes in self.elements
            if attributes.get("property") == f"og:{name}"
        )

    def list_resource_urls(self):
        """List what a browser requests to display the page."""
        sources = [("img", "src"), ("source", "srcset"), ("video", "src"), ("link", "href")]
        return [url for source in sources for url in self.list_attribute_values(*source)]
