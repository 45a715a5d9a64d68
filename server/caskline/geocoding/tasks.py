"""Builds the gazetteer when a worker starts, so that no user's request has to wait for it."""

from celery.signals import worker_ready

from caskline.geocoding.gazetteer import prepare_gazetteer


@worker_ready.connect
def prepare_gazetteer_on_start(**_signal_arguments: object) -> None:
    prepare_gazetteer()
