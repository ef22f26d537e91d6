<resources>
    <color name="ground">#0E1513</color>
    <color name="primary">#82D5C8</color>
</resources>
