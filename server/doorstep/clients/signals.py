from django.dispatch import Signal

# Both are sent inside the transaction that holds the client's row lock.

# Sent after the save, with the keyword argument `client`.
client_updated = Signal()
# Sent before `archived` is saved, with the keyword arguments `client` and `coordinator`.
client_archived = Signal()
