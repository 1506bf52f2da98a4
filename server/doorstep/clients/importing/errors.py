class InvalidFileError(Exception):
    """The file cannot be imported. `messages` has one entry for each fault."""

    def __init__(self, *messages: str) -> None:
        super().__init__(*messages)
        self.messages = messages
