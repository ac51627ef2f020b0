def build_dat_record(name, rom_name=None, **fields):
    lines = "".join(f'\t{key} "{value}"\n' for key, value in {"name": name, **fields}.items())
    return f'\ngame (\n{lines}\trom ( name "{rom_name or name}.bin" size 1 crc 0000ABCD )\n)'


def write_dat_file(directory, list_name, *records):
    path = directory / "metadat" / f"{list_name}.dat"
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(f'clrmamepro (\n\tname "{list_name}"\n)\n{"".join(records)}', encoding="utf-8")


def read_releases(source, path):
    return [release for batch in source.list_batches(path) for release in batch.read_releases()]
