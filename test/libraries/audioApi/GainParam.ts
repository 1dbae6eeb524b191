/** The library silently drops an event that does not fit in its queue. */
const MAX_QUEUED_EVENT_COUNT = 64;

/** The automation of a gain. Each event holds until the next one starts. */
export class GainParam {
  #context;
  #events = [];
  #getValue = () => 1;

  constructor(context) {
    this.#context = context;
  }

  set value(value) {
    this.#addEvent(this.#context.currentTime, () => value);
  }

  setTargetAtTime(target, startS, timeConstantS) {
    this.#addEvent(
      startS,
      (elapsedS, startValue) =>
        target + (startValue - target) * Math.exp(-elapsedS / timeConstantS),
    );
  }

  setValueCurveAtTime(values, startS, durationS) {
    this.#addEvent(startS, (elapsedS) => {
      const fraction = Math.min(1, elapsedS / durationS);
      return values[Math.round(fraction * (values.length - 1))];
    });
  }

  cancelScheduledValues(timeS) {
    this.#events = this.#events.filter(({ startS }) => startS < timeS);
  }

  renderValue(timeS) {
    while (this.#events[0]?.startS <= timeS) {
      const { startS, evaluate } = this.#events.shift();
      const startValue = this.#getValue(startS);
      this.#getValue = (atS) => evaluate(atS - startS, startValue);
    }
    return this.#getValue(timeS);
  }

  #addEvent(timeS, evaluate) {
    if (!(timeS >= 0)) {
      throw new RangeError(
        `startTime must be a finite non-negative number: ${timeS}`,
      );
    }
    if (this.#events.length < MAX_QUEUED_EVENT_COUNT) {
      const startS = Math.max(timeS, this.#context.currentTime);
      this.#events.push({ startS, evaluate });
      this.#events.sort((first, second) => first.startS - second.startS);
    }
  }
}
