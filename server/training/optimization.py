"""The command line, training loop and ONNX export that both models share."""

import argparse
import math
import time
from collections.abc import Callable
from pathlib import Path

import onnx
import torch
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

DEVICE = torch.device("cuda" if torch.cuda.is_available() else "cpu")


def build_parser(description: str | None, batch_size: int) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--font-directory", type=Path, required=True)
    parser.add_argument("--seconds", type=float, default=420, help="duration of the optimisation")
    parser.add_argument("--batch-size", type=int, default=batch_size)
    parser.add_argument("--process-count", type=int, default=8, help="processes that render")
    parser.add_argument("--checkpoint", type=Path, help="a .pt file of an earlier run to resume")
    parser.add_argument("--seed", type=int, default=0)
    return parser


def run_model(model: nn.Module, images: Tensor) -> Tensor:
    with torch.autocast(DEVICE.type, torch.bfloat16, enabled=DEVICE.type == "cuda"):
        return model(images.contiguous(memory_format=torch.channels_last))


def optimize_model(
    model: nn.Module, compute_loss: Callable[[float], Tensor], arguments: argparse.Namespace
) -> nn.Module:
    """Minimise `compute_loss(progress)` and return the moving average of the weights."""
    torch.backends.cudnn.benchmark = True
    torch.set_float32_matmul_precision("high")
    if arguments.checkpoint:
        model.load_state_dict(torch.load(arguments.checkpoint, map_location=DEVICE))
    model.to(DEVICE, memory_format=torch.channels_last)
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(0.995), use_buffers=True)
    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=0.05, fused=True)
    start_time = time.monotonic()
    step = 0
    while (progress := (time.monotonic() - start_time) / arguments.seconds) < 1:
        step += 1
        warmup = min(step / 150, 1)
        optimizer.param_groups[0]["lr"] = 3e-3 * warmup * (1 + math.cos(math.pi * progress)) / 2
        loss = compute_loss(progress)
        optimizer.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(model.parameters(), 5)
        optimizer.step()
        if step % 2 == 0:
            average.update_parameters(model)
        if step % 500 == 1:
            print(f"{arguments.output_path.stem} step {step} {progress:.0%} loss {loss.item():.3f}")
    return average.module.to("cpu", memory_format=torch.contiguous_format).eval()


def export_model(
    model: nn.Module, example: Tensor, axes: dict[str, dict[int, str]], path: Path
) -> None:
    """Write `path` and a checkpoint beside it. `axes` names the input, then the outputs."""
    torch.save(model.state_dict(), path.with_suffix(".pt"))
    input_name, *output_names = axes
    torch.onnx.export(
        model,
        (example,),
        path,
        input_names=[input_name],
        output_names=output_names,
        dynamic_axes=axes,
        opset_version=17,
        dynamo=False,
    )
    onnx.save(_store_as_float16(onnx.load(path)), path)


def _store_as_float16(model: onnx.ModelProto) -> onnx.ModelProto:
    """Halve the file. ONNX Runtime folds the casts back to float32 when it loads the model."""
    for weights in model.graph.initializer:
        if len(weights.dims) > 1:
            name = weights.name
            values = onnx.numpy_helper.to_array(weights).astype("float16")
            weights.CopyFrom(onnx.numpy_helper.from_array(values, f"{name}.float16"))
            cast = onnx.helper.make_node("Cast", [weights.name], [name], to=onnx.TensorProto.FLOAT)
            model.graph.node.insert(0, cast)
    return model
