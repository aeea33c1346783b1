export type TrackingAdapter = object;
