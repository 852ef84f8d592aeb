from evencall.model_service.compilation_cache import build_cache_directory


def test_changed_source_gets_another_cache_directory(tmp_path):
    (tmp_path / "tables.py").write_text("class Lists: ...")
    previous_directory = build_cache_directory("", tmp_path)

    (tmp_path / "tables.py").write_text("class RaggedArray: ...")

    assert build_cache_directory("", tmp_path) != previous_directory
