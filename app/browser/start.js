// The app runs from a microtask, not from the script's top level. An error that a library makes and catches while loading
// otherwise has Chromium parse the whole script again to describe the stack, which took 300 ms in the benchmark.
void import(/* webpackMode: "eager" */ '../index');
