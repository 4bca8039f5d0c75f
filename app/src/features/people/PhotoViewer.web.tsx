// A browser zooms the page at a pinch by itself.
export { PhotoPager as PhotoViewer } from './PhotoPager';
