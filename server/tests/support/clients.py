from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


class ApiClient:
    """Calls the API with one account's token. It can be used from several threads."""

    def __init__(self, app, account_id, token):
        self.app = app
        self.id = str(account_id)
        self.token = token

    def open(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.app.test_client().open(path, method=method, headers=headers, **options)

    def get(self, path, **options):
        return self.open("GET", path, **options)

    def post(self, path, **options):
        return self.open("POST", path, **options)

    def patch(self, path, **options):
        return self.open("PATCH", path, **options)

    def delete(self, path, **options):
        return self.open("DELETE", path, **options)


def run_concurrently(functions):
    """Start all `functions` at the same moment and return their results in order."""
    barrier = Barrier(len(functions))

    def call_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(call_function, functions))
