<resources>
    <color name="ground">#EFF5F2</color>
    <color name="primary">#006A60</color>
    <color name="icon_ground">#006A60</color>
</resources>
