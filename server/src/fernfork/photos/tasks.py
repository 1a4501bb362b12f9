from fernfork.core.jobs import Task

TASKS: list[Task] = []
