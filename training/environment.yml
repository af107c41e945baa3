name: leeward-training
channels:
  - conda-forge
dependencies:
  - python=3.11
  - pytorch=*=cpu*
  - tensorflow-cpu=2.19
  - numpy
  - scipy
  - pysoundfile
  - pesq
  - ruff
