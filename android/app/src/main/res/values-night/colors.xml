<resources>
    <color name="background">#111418</color>
    <color name="primary">#8ABCF7</color>
</resources>
