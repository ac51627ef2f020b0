"""Keeps the native libraries on one core. On a busy machine, their threads spin on each other."""

import cv2
import faiss


def use_one_core() -> None:
    """Call it in each thread that runs recognition: faiss's setting is per thread."""
    cv2.setNumThreads(1)
    faiss.omp_set_num_threads(1)
