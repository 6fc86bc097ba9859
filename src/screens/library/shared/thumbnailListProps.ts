/** Virtualization of a list of thumbnails: two viewports on each side keep fewer than 30 mounted. */
export const THUMBNAIL_LIST_PROPS = {initialNumToRender: 5, maxToRenderPerBatch: 5, windowSize: 5};
