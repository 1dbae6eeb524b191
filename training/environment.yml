name: zerobeat-training
channels:
  - conda-forge
dependencies:
  - python=3.12
  # Conda chooses the CUDA build on a machine that has a GPU.
  - tensorflow=2.19.1
  - keras=3.15
