.slider {
  --thumb-size: 26px;
  --stop: calc(var(--thumb-size) / 2 + (100% - var(--thumb-size)) * var(--fraction));
  --gradient: linear-gradient(to right, var(--fill) var(--stop), var(--track) var(--stop));
  appearance: none;
  width: 100%;
  height: 44px;
  margin: 0;
  background: transparent;
  cursor: pointer;
}

.slider:disabled {
  cursor: default;
  opacity: 0.45;
}

/* A browser ignores a whole selector list that holds another vendor's pseudo-element. */
.slider::-webkit-slider-runnable-track {
  height: 6px;
  border-radius: 3px;
  background: var(--gradient);
}

.slider::-moz-range-track {
  height: 6px;
  border-radius: 3px;
  background: var(--gradient);
}

.slider::-webkit-slider-thumb {
  appearance: none;
  width: var(--thumb-size);
  height: var(--thumb-size);
  margin-top: -10px;
  border: 3px solid var(--fill);
  border-radius: 50%;
  background: var(--thumb);
}

.slider::-moz-range-thumb {
  box-sizing: border-box;
  width: var(--thumb-size);
  height: var(--thumb-size);
  border: 3px solid var(--fill);
  border-radius: 50%;
  background: var(--thumb);
}
