from django.dispatch import Signal

# Sent inside the disabling transaction, with the keyword arguments `profile` and `coordinator`.
profile_disabled = Signal()
